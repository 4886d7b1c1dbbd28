<resources>
    <string name="app_name" translatable="false">Swiss Legal AI</string>
</resources>
