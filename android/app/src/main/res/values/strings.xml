<resources>
    <string name="app_name">Trivalve</string>
</resources>
