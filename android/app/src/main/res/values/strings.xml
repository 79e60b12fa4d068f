<resources>
    <string name="app_name">Cuspline</string>
</resources>
