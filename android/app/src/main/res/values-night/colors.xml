<resources>
    <color name="launch_background">#6F182D</color>
    <color name="accent">#A9C2D6</color>
</resources>
