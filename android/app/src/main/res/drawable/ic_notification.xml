<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M27.5,6.7 a7,7 0 0 1 9,0 l19,16 A7,7 0 0 1 58,28 v23 a8,8 0 0 1 -8,8 H14 a8,8 0 0 1 -8,-8 V28 a7,7 0 0 1 2.5,-5.3 z M32,35 c4.5,0 10.5,7 10.5,11.5 S37,50 32,50 s-10.5,1 -10.5,-3.5 S27.5,35 32,35 z M16.7,34.5 a3.3,4.2 0 1 0 6.6,0 a3.3,4.2 0 1 0 -6.6,0 z M24.2,27 a3.4,4.7 0 1 0 6.8,0 a3.4,4.7 0 1 0 -6.8,0 z M33,27 a3.4,4.7 0 1 0 6.8,0 a3.4,4.7 0 1 0 -6.8,0 z M40.7,34.5 a3.3,4.2 0 1 0 6.6,0 a3.3,4.2 0 1 0 -6.6,0 z" />
</vector>
