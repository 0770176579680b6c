<!-- The shapes of assets/logo.svg. Android uses only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group android:translateX="-16" android:translateY="-14">
        <path
            android:fillColor="#FFFFFFFF"
            android:fillType="evenOdd"
            android:pathData="M21,20h19v56h-19z M29,26h3v10h-3z M29,43h3v10h-3z M29,60h3v10h-3z" />
        <path
            android:fillColor="#FFFFFFFF"
            android:pathData="M62,20h17L60,48l19,28H62L43,48z" />
    </group>
</vector>
