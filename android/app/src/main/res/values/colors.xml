<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#C8161D</color>
    <color name="accent_fill">#D01820</color>
</resources>
