<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,2 L20,5.1 V11 C20,15.8 16.8,20 12,22 C7.2,20 4,15.8 4,11 V5.1 Z M8.5,11 a3.5,3.5 0 1,0 7,0 a3.5,3.5 0 1,0 -7,0 M12.8,12.5 L15.2,15.3"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.9" />
</vector>
