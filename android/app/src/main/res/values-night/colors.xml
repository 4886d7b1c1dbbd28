<resources>
    <color name="background">#111112</color>
    <color name="accent">#FF7A73</color>
</resources>
