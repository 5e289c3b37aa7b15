<resources>
    <string name="app_name">Corklight</string>
</resources>
