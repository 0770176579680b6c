<resources>
    <string name="app_name" translatable="false">Kilopost</string>
</resources>
