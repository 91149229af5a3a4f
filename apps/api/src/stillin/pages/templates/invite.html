{% extends "pages/templates/layout.html" %}
{% block title %}Join {{ game_name }}{% endblock %}

{% block head %}
{% set description = "You’re invited to a Last Man Standing game. Your join code is " ~ join_code ~ "." %}
<meta name="description" content="{{ description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Still In">
<meta property="og:locale" content="en_GB">
<meta property="og:title" content="{{ self.title() }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:url" content="{{ public_url }}/join/{{ join_code }}">
<meta property="og:image" content="{{ public_url }}/assets/link-preview.png">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="630">
<meta property="og:image:alt" content="Still In. Pick one team a week. Win, and you’re still in.">
<meta name="twitter:card" content="summary_large_image">
{% endblock %}

{% block hero %}
<p>You’re invited to</p>
<h1 dir="auto">{{ game_name }}</h1>
<div class="code" role="img" aria-label="Join code {{ join_code | join(' ') }}">
  {%- for character in join_code %}<span>{{ character }}</span>{% endfor -%}
</div>
{% endblock %}

{% block content %}
<h2>Pick one team a week.<br>Win, and you’re still in.</h2>
<a class="button" href="app://join/{{ join_code }}">Open in the app</a>
<p>No app yet? Install Still In on your phone, tap Join game and enter the code above.</p>
{% include "pages/templates/store_links.html" %}
{% endblock %}
