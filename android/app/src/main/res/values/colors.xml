<resources>
  <color name="splashscreen_background">#030712</color>
  <color name="iconBackground">#030712</color>
  <color name="colorPrimary">#2563eb</color>
</resources>