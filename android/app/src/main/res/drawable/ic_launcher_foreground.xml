<!-- The shapes of assets/logo.svg, centred in the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.66" android:scaleY="0.66" android:translateX="22.32" android:translateY="22.32">
        <path
            android:fillColor="#FF08111D"
            android:pathData="M24,20h13a3,3 0,0 1,3 3v50a3,3 0,0 1,-3 3h-13a3,3 0,0 1,-3 -3v-50a3,3 0,0 1,3 -3z M62,20h17L60,48l19,28H62L43,48z" />
        <path
            android:fillColor="#FFFFFFFF"
            android:pathData="M29,26h3v10h-3z M29,43h3v10h-3z M29,60h3v10h-3z" />
    </group>
</vector>
