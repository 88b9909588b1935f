<resources>
  <color name="accent">#7CCBA2</color>
  <color name="canvas">#14191C</color>
</resources>
