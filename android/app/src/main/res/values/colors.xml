<resources>
    <color name="page_background">#1a1a1a</color>
    <!-- Lighter than the brand purple, because dialogs use it as a text colour. -->
    <color name="accent">#c48be0</color>
</resources>
