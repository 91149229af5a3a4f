{% extends "pages/templates/layout.html" %}
{% block title %}Too many tries{% endblock %}
{% block content %}
<h2>Try again in a few minutes</h2>
<p>Too many wrong join codes have been tried from your network.</p>
{% endblock %}
