{% extends "pages/templates/layout.html" %}
{% block title %}Stop game e-mails?{% endblock %}
{% block content %}
<h2>That includes reminders to pick</h2>
<p>Everything will still be in the app’s Inbox, and we’ll still e-mail your sign-in codes.</p>
<form method="post"><button class="button" type="submit">Unsubscribe</button></form>
{% endblock %}
