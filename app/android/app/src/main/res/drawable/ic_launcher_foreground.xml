<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="82"
    android:viewportHeight="82">
    <group android:translateX="25" android:translateY="25">
        <path android:fillColor="#14b8a6" android:pathData="M5,0 h0 a5,5 0 0 1 5,5 v0 a5,5 0 0 1 -5,5 h0 a5,5 0 0 1 -5,-5 v0 a5,5 0 0 1 5,-5 z" />
        <path android:fillColor="#1d4ed8" android:pathData="M13.5,0 h5 a2.5,2.5 0 0 1 2.5,2.5 v5 a2.5,2.5 0 0 1 -2.5,2.5 h-5 a2.5,2.5 0 0 1 -2.5,-2.5 v-5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path android:fillColor="#1d4ed8" android:pathData="M24.5,0 h5 a2.5,2.5 0 0 1 2.5,2.5 v5 a2.5,2.5 0 0 1 -2.5,2.5 h-5 a2.5,2.5 0 0 1 -2.5,-2.5 v-5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path android:fillColor="#1d4ed8" android:pathData="M2.5,11 h5 a2.5,2.5 0 0 1 2.5,2.5 v5 a2.5,2.5 0 0 1 -2.5,2.5 h-5 a2.5,2.5 0 0 1 -2.5,-2.5 v-5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path android:fillColor="#1d4ed8" android:pathData="M13.5,11 h5 a2.5,2.5 0 0 1 2.5,2.5 v5 a2.5,2.5 0 0 1 -2.5,2.5 h-5 a2.5,2.5 0 0 1 -2.5,-2.5 v-5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path android:fillColor="#1d4ed8" android:pathData="M24.5,11 h5 a2.5,2.5 0 0 1 2.5,2.5 v5 a2.5,2.5 0 0 1 -2.5,2.5 h-5 a2.5,2.5 0 0 1 -2.5,-2.5 v-5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path android:fillColor="#1d4ed8" android:pathData="M2.5,22 h5 a2.5,2.5 0 0 1 2.5,2.5 v5 a2.5,2.5 0 0 1 -2.5,2.5 h-5 a2.5,2.5 0 0 1 -2.5,-2.5 v-5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path android:fillColor="#1d4ed8" android:pathData="M13.5,22 h5 a2.5,2.5 0 0 1 2.5,2.5 v5 a2.5,2.5 0 0 1 -2.5,2.5 h-5 a2.5,2.5 0 0 1 -2.5,-2.5 v-5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
        <path android:fillColor="#1d4ed8" android:pathData="M24.5,22 h5 a2.5,2.5 0 0 1 2.5,2.5 v5 a2.5,2.5 0 0 1 -2.5,2.5 h-5 a2.5,2.5 0 0 1 -2.5,-2.5 v-5 a2.5,2.5 0 0 1 2.5,-2.5 z" />
    </group>
</vector>
