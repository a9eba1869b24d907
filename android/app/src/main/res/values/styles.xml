<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="BaseAppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/navy</item>
        <item name="colorAccent">@color/info</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible until React Native draws its first frame. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
