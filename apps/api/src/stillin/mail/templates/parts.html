{% macro render_heading(text) %}
<h1 class="text" style="margin:0 0 12px;color:#17160F;font-size:22px;line-height:28px;font-weight:800;letter-spacing:-0.4px">{{ text }}</h1>
{% endmacro %}

{% macro render_paragraph(text) %}
<p class="muted" style="margin:0 0 16px;color:#666253;font-size:15px;line-height:22px;white-space:pre-line">{{ text }}</p>
{% endmacro %}

{% macro render_button(label, url) %}
<p style="margin:4px 0 16px"><a class="button" href="{{ url }}" style="display:block;padding:15px 24px;border-radius:26px;background:#17733F;color:#FFFFFF;font-size:15px;line-height:20px;font-weight:700;text-align:center;text-decoration:none">{{ label }}</a></p>
{% endmacro %}

{% macro render_footer_link(label, url) %}
<a class="muted" href="{{ url }}" style="color:#666253">{{ label }}</a>
{% endmacro %}
