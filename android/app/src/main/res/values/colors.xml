<resources>
    <color name="bootsplash_background">#14784c</color>
</resources>
