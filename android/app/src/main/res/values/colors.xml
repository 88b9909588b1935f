<resources>
  <color name="accent">#2C6A4D</color>
  <color name="canvas">#FAF8F3</color>
  <color name="icon_background">#2C6A4D</color>
</resources>
