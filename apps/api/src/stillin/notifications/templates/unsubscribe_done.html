{% extends "pages/templates/layout.html" %}
{% block title %}You’re unsubscribed{% endblock %}
{% block content %}
<h2>No more game e-mails</h2>
<p>Changed your mind? Turn e-mail back on in the app’s Settings.</p>
{% endblock %}
