<resources>
    <color name="accent">#C3A6F0</color>
    <color name="background">#16141B</color>
</resources>
