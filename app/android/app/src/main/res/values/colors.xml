<resources>
    <color name="page">#f8fafc</color>
    <color name="action">#1d4ed8</color>
</resources>
