{% extends "pages/templates/layout.html" %}
{% block title %}Claim your entry in {{ claim.game_name }}{% endblock %}

{% block head %}
<meta property="og:site_name" content="Still In">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="Make your own picks from now on, and keep your history.">
<meta property="og:image" content="{{ public_url }}/assets/link-preview.png">
{% endblock %}

{% block hero %}
<p>Claim your entry in</p>
<h1 dir="auto">{{ claim.game_name }}</h1>
{% endblock %}

{% block content %}
<h2>Are you <bdi>{{ claim.guest_name }}</bdi>?</h2>
<p><bdi>{{ claim.organiser_name }}</bdi> has been entering your picks. Claim your entry to make your own, and keep your history.</p>
<a class="button" href="app://claim/{{ token }}">Open in the app</a>
<p>No app yet? Install Still In on your phone, then open this link again. It works once.</p>
{% include "pages/templates/store_links.html" %}
{% endblock %}
