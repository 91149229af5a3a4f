{# Tables and inline styles, which every mail client supports. The mark needs no image. #}
<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{ subject }}</title>
<style>
  @media (prefers-color-scheme: dark) {
    .page { background: #0F0E0B !important; }
    .card { background: #1C1A15 !important; border-color: #322F26 !important; }
    .text { color: #F7F6F2 !important; }
    .muted { color: #ABA592 !important; }
    .tint { background: #14301F !important; color: #74DB9A !important; }
    .button { background: #5FD38A !important; color: #06240F !important; }
  }
</style>
</head>
<body class="page" style="margin:0;background:#F6F5F1">
<div style="display:none;max-height:0;overflow:hidden">{% block preview %}{% endblock %}</div>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" class="page" style="background:#F6F5F1">
<tr><td align="center" style="padding:24px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;font-family:Montserrat,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;overflow-wrap:break-word">
  <tr><td style="padding:20px 24px;border-radius:22px 22px 0 0;background-color:#12492E;background-image:linear-gradient(150deg,#17603A,#0B3322)">
    <table role="presentation" cellpadding="0" cellspacing="0"><tr>
      <td aria-hidden="true">
        <table role="presentation" cellpadding="0" cellspacing="0">
          {% for row in range(3) %}
          <tr>
            {% for column in range(3) %}
            {% set size, colour = (14, "#C9F26B") if row == 1 and column == 1 else (6, "#4B7560") %}
            <td align="center" width="14" height="14"><div style="width:{{ size }}px;height:{{ size }}px;border-radius:50%;background:{{ colour }};font-size:0;line-height:0">&nbsp;</div></td>
            {% endfor %}
          </tr>
          {% endfor %}
        </table>
      </td>
      <td style="padding-left:12px;color:#FFFFFF;font-size:22px;font-weight:800;letter-spacing:-0.5px">Still In</td>
    </tr></table>
  </td></tr>
  <tr><td class="card text" style="padding:28px 24px 12px;border:1px solid #E2DFD6;border-top:0;border-radius:0 0 22px 22px;background:#FFFFFF;color:#17160F">
    {% block content %}{% endblock %}
  </td></tr>
  <tr><td class="muted" align="center" style="padding:16px 24px;color:#666253;font-size:12px;line-height:18px">
    {% block footer %}{% endblock %}
  </td></tr>
</table>
</td></tr>
</table>
</body>
</html>
