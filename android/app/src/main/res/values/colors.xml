<resources>
    <color name="background">#F5F5F5</color>
    <color name="primary">#1565C0</color>
</resources>
