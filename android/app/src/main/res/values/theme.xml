<resources>
    <color name="paper">#F1E9DA</color>
    <bool name="is_light">true</bool>
</resources>
