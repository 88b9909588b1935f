<resources>
  <string name="app_name">Tuckleaf Lite</string>
</resources>
