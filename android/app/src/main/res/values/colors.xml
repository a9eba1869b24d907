<resources>
    <color name="navy">#0E1734</color>
    <color name="info">#3451B2</color>
</resources>
