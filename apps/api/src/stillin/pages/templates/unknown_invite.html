{% extends "pages/templates/layout.html" %}
{% block title %}We can’t find that game{% endblock %}
{% block content %}
<h2>Ask your organiser for a new invite</h2>
<p>The link may have been cut short, or the game may have a new join code.</p>
{% endblock %}
