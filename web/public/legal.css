html {
  color-scheme: light dark;
  background: #f5f7fb;
  color: #0b1220;
  font:
    1.0625rem/1.6 system-ui,
    sans-serif;
}
main {
  max-width: 40rem;
  margin: 0 auto;
  padding: 1.5rem 0.75rem 3rem;
}
h1,
h2 {
  line-height: 1.25;
}
h2 {
  margin-top: 2rem;
  font-size: 1.2rem;
}
a {
  color: #2563eb;
}
@media (prefers-color-scheme: dark) {
  html {
    background: #050816;
    color: #f8fafc;
  }
  a {
    color: #60a5fa;
  }
}
