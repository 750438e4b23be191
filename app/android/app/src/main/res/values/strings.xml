<resources>
    <string name="app_name">Punnet</string>
</resources>
