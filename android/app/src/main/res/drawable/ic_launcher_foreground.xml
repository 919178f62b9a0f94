<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="12" android:translateY="12">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12,1 L21,4.4 V11 C21,16.4 17.3,21 12,23 C6.7,21 3,16.4 3,11 V4.4 Z" />
        <path
            android:pathData="M8,11 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0 M12.9,12.6 L15.9,16"
            android:strokeColor="@color/brand_blue"
            android:strokeLineCap="round"
            android:strokeWidth="2" />
    </group>
</vector>
