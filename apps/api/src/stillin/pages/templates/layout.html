<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#17603A">
  <title>{% block title %}{% endblock %} · Still In</title>
  <link rel="icon" href="/assets/favicon.png">
  <link rel="stylesheet" href="/assets/page.css">
  {% block head %}{% endblock %}
</head>
<body>
  <main>
    <div class="hero">
      <div class="brand"><img src="/assets/mark.svg" alt="" width="64" height="64">Still In</div>
      {% block hero %}<h1>{{ self.title() }}</h1>{% endblock %}
    </div>
    <div class="sheet">
      {% block content %}{% endblock %}
    </div>
  </main>
</body>
</html>
