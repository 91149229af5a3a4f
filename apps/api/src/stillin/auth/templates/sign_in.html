{% extends "mail/templates/layout.html" %}
{% from "mail/templates/parts.html" import render_heading, render_paragraph %}
{% block preview %}Enter it in the app within {{ lifetime_minutes }} minutes.{% endblock %}
{% block content %}
{{ render_heading("Your sign-in code") }}
{{ render_paragraph("Enter it in the app within " ~ lifetime_minutes ~ " minutes.") }}
<p class="tint" style="margin:0 0 16px;padding:18px 0 18px 8px;border-radius:14px;background:#DFF3E5;color:#17693B;font-size:36px;line-height:44px;font-weight:800;letter-spacing:8px;text-align:center">{{ code }}</p>
{{ render_paragraph("It works once. Don’t share it with anyone, even your organiser.") }}
{% endblock %}
{% block footer %}Didn’t ask for a code? You can ignore this e-mail.{% endblock %}
