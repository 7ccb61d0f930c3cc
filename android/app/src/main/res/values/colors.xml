<resources>
    <color name="bootsplash_background">#2b2270</color>
</resources>
