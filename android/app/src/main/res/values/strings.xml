<resources>
    <string name="app_name">Doorstep</string>
</resources>
