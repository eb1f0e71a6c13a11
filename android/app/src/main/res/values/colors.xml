<resources>
    <color name="brand">#B8002E</color>
    <color name="launch_background">#B8002E</color>
    <color name="accent">#3A5973</color>
</resources>
