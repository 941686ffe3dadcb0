<resources>
    <color name="accent">#4ADE80</color>
    <color name="card">#1F1F23</color>
</resources>
