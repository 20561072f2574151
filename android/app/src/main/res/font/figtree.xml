<?xml version="1.0" encoding="utf-8"?>
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/figtree_medium" app:fontStyle="normal" app:fontWeight="500" />
    <font app:font="@font/figtree_bold" app:fontStyle="normal" app:fontWeight="700" />
    <font app:font="@font/figtree_extra_bold" app:fontStyle="normal" app:fontWeight="800" />
</font-family>
