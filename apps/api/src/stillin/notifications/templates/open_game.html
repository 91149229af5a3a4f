{% extends "pages/templates/layout.html" %}
{% block title %}Your game is in the app{% endblock %}
{% block content %}
<h2>Picks and results are on your phone</h2>
<a class="button" href="app://games/{{ game_id }}">Open in the app</a>
<p>Reading this on a computer? Open Still In on your phone, and you’ll find the game under Games.</p>
{% endblock %}
