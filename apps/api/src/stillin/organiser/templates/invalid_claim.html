{% extends "pages/templates/layout.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<h2>Ask your organiser for a new one</h2>
<p>It may have been used, expired or been cut short. If you’ve already claimed your entry, it’s in the app under My games.</p>
{% endblock %}
