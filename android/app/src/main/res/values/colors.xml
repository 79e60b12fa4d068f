<resources>
    <color name="accent">#23A2A4</color>
    <color name="primary">#00777A</color>
    <color name="background">#E4F1EF</color>
</resources>
