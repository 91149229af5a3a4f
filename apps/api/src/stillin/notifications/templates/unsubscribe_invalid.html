{% extends "pages/templates/layout.html" %}
{% block title %}That link doesn’t work{% endblock %}
{% block content %}
<h2>It may have been cut short</h2>
<p>You can also turn e-mail off in the app’s Settings.</p>
{% endblock %}
