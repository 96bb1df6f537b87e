{% extends "base.html" %}
{% from "icons.html" import render_icon %}

{% block title %}Delivery not found{% endblock %}

{% block body %}
<main class="centered">
  <section class="status">
    <div class="status-icon waiting">{{ render_icon("search") }}</div>
    <h1>We can’t find that delivery</h1>
    <p>
      This link may be incomplete or out of date. Try the link in your latest text, or call the
      number that sent it.
    </p>
  </section>
</main>
{% endblock %}
