<resources>
  <string name="app_name">Fourchamber</string>
</resources>