<resources>
    <string name="app_name">Runetally</string>
</resources>
