<resources>
    <color name="paper">#1A1714</color>
    <bool name="is_light">false</bool>
</resources>
