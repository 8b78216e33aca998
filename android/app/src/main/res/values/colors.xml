<resources>
    <color name="accent">#52357A</color>
    <color name="background">#F6F2EA</color>
    <color name="icon_background">#3B2460</color>
</resources>
