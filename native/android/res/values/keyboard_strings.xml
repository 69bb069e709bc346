<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="keyboard_subtype_label">English (US)</string>
</resources>
