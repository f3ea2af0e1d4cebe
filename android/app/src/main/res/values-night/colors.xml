<resources>
    <color name="accent">#4ADE80</color>
    <color name="launch_background">#14532D</color>
</resources>
