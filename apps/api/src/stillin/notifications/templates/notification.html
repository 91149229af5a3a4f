{% extends "mail/templates/layout.html" %}
{% from "mail/templates/parts.html" import render_button, render_footer_link, render_heading, render_paragraph %}
{% block preview %}{{ body }}{% endblock %}
{% block content %}
<p style="margin:0 0 14px"><span class="tint" dir="auto" style="display:inline-block;padding:5px 12px;border-radius:14px;background:#DFF3E5;color:#17693B;font-size:12px;line-height:18px;font-weight:700">{{ game_name }}</span></p>
{{ render_heading(title) }}
{{ render_paragraph(body) }}
{{ render_button(action_label, action_url) }}
{% endblock %}
{% block footer %}
Choose what you’re told about in the app’s Settings.<br>
{{ render_footer_link("Unsubscribe from game e-mails", unsubscribe_url) }}
{% endblock %}
