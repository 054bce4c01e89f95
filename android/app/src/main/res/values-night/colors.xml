<resources>
    <color name="background">#121212</color>
    <color name="primary">#42A5F5</color>
</resources>
