<resources>
    <color name="accent">#15803D</color>
    <color name="card">#FFFFFF</color>
    <color name="launch_background">#166534</color>
</resources>
