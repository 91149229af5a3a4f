{% if app_store_url %}
<a class="button secondary" href="{{ app_store_url }}">Get it for iPhone</a>
{% endif %}
{% if play_store_url %}
<a class="button secondary" href="{{ play_store_url }}">Get it for Android</a>
{% endif %}
