<resources>
    <color name="accent">#15803D</color>
    <color name="launch_background">#15803D</color>
</resources>
